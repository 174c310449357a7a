export const SHOP_ROLES = {
  weekendBarista: {
    title: {
      ko: '주말 바리스타',
      en: 'Weekend barista',
      vi: 'Pha chế cuối tuần',
      ja: '週末のバリスタ',
      zh: '周末咖啡师',
    },
    description: {
      ko: '작은 로스터리에서 음료를 만들고 주문을 받습니다. 기초 한국어면 충분하고, 교육 기간에도 급여를 드려요.',
      en: 'Make drinks and take orders in a small roastery. Basic Korean is enough, and training is paid.',
      vi: 'Pha đồ uống và nhận gọi món tại một quán rang xay nhỏ. Chỉ cần tiếng Hàn cơ bản, thời gian đào tạo vẫn có lương.',
      ja: '小さなロースタリーでドリンク作りと注文受けをします。基礎的な韓国語で十分です。研修中も給与が出ます。',
      zh: '在小型自烘咖啡馆制作饮品和点单。会基础韩语即可，培训期间照常发薪。',
    },
  },
  cafeOpener: {
    title: {
      ko: '카페 오픈 담당',
      en: 'Cafe opening shift',
      vi: 'Ca mở cửa quán cà phê',
      ja: 'カフェのオープン担当',
      zh: '咖啡馆早班店员',
    },
    description: {
      ko: '매장을 열고 출근길 손님께 커피를 내어 드립니다. 주문은 대부분 키오스크로 받아요. 아침 식사와 음료를 제공합니다.',
      en: 'Open the shop and serve coffee to commuters. Most orders come through the kiosk. Breakfast and a drink are on us.',
      vi: 'Mở cửa quán và phục vụ cà phê cho khách đi làm. Hầu hết khách gọi món qua ki-ốt. Quán bao bữa sáng và đồ uống.',
      ja: 'お店を開けて、通勤途中のお客様にコーヒーをお出しします。注文はほとんどキオスクです。朝食とドリンク付きです。',
      zh: '负责开店并为上班族制作咖啡。大部分订单通过自助机完成。提供早餐和饮品。',
    },
  },
  cafeCloser: {
    title: {
      ko: '카페 마감 담당',
      en: 'Cafe closing shift',
      vi: 'Ca đóng cửa quán cà phê',
      ja: 'カフェのクローズ担当',
      zh: '咖啡馆晚班店员',
    },
    description: {
      ko: '한가한 저녁 시간에 음료를 만들고 머신과 매장을 청소합니다. 마감은 항상 두 명이 함께해요.',
      en: 'Make drinks through the quiet evening hours, then clean the machines and the shop. Two people always close together.',
      vi: 'Pha đồ uống vào buổi tối vắng khách, sau đó vệ sinh máy và quán. Luôn có hai người cùng đóng cửa.',
      ja: '落ち着いた夜の時間にドリンクを作り、マシンと店内を掃除します。閉店作業は必ず2人で行います。',
      zh: '在较清闲的晚间制作饮品，之后清洁机器和店面。打烊时始终有两人在岗。',
    },
  },
  bakeryCounter: {
    title: {
      ko: '베이커리 판매 및 포장',
      en: 'Bakery counter assistant',
      vi: 'Bán hàng và gói bánh',
      ja: 'ベーカリーの販売・包装',
      zh: '面包店销售及包装',
    },
    description: {
      ko: '갓 구운 빵을 진열하고 포장과 계산을 합니다. 남은 빵은 가져가셔도 돼요. 3개월 이상 일하실 분을 찾습니다.',
      en: 'Put out fresh bread, wrap purchases and work the till. You may take leftover bread home. We are looking for someone who can stay three months or more.',
      vi: 'Bày bánh mới ra lò, gói hàng và tính tiền. Bánh còn dư được mang về. Cần người làm từ 3 tháng trở lên.',
      ja: '焼きたてのパンの陳列、包装、レジをお願いします。残ったパンは持ち帰れます。3か月以上働ける方を募集しています。',
      zh: '摆放刚出炉的面包，负责包装和收银。剩余面包可以带走。希望能工作3个月以上。',
    },
  },
  dessertHelper: {
    title: {
      ko: '디저트·브런치 보조',
      en: 'Dessert and brunch assistant',
      vi: 'Phụ làm bánh ngọt và brunch',
      ja: 'デザート・ブランチの調理補助',
      zh: '甜品及早午餐助理',
    },
    description: {
      ko: '와플, 샌드위치, 빙수를 만듭니다. 레시피가 모두 사진으로 되어 있어 금방 배울 수 있어요.',
      en: 'Make waffles, sandwiches and shaved ice. Every recipe is in pictures, so you will pick it up quickly.',
      vi: 'Làm bánh waffle, sandwich và đá bào. Công thức nào cũng có hình minh họa nên học rất nhanh.',
      ja: 'ワッフル、サンドイッチ、かき氷を作ります。レシピはすべて写真付きなのですぐに覚えられます。',
      zh: '制作华夫饼、三明治和刨冰。所有配方都有图片，很快就能学会。',
    },
  },
  teaMaker: {
    title: {
      ko: '밀크티 제조 스태프',
      en: 'Milk tea maker',
      vi: 'Nhân viên pha trà sữa',
      ja: 'ミルクティーのドリンクスタッフ',
      zh: '奶茶调饮师',
    },
    description: {
      ko: '차를 우리고 펄을 삶아 음료를 만듭니다. 시험 기간에는 근무 시간을 조정해 드려요.',
      en: 'Brew tea, cook tapioca pearls and mix drinks. We adjust your shifts during exam weeks.',
      vi: 'Ủ trà, nấu trân châu và pha đồ uống. Vào mùa thi, quán sẽ sắp xếp lại ca cho bạn.',
      ja: 'お茶を淹れ、タピオカを煮てドリンクを作ります。試験期間はシフトを調整します。',
      zh: '负责泡茶、煮珍珠和调制饮品。考试期间可以调整排班。',
    },
  },
  morningCashier: {
    title: {
      ko: '오전 계산원',
      en: 'Morning cashier',
      vi: 'Thu ngân ca sáng',
      ja: '朝のレジスタッフ',
      zh: '早班收银员',
    },
    description: {
      ko: '계산, 상품 진열, 소비기한 확인을 합니다. 손님과 간단한 대화가 가능해야 해요. 첫 주는 점장과 함께 근무합니다.',
      en: 'Work the till, stock shelves and check use-by dates. You need enough Korean for short exchanges. The manager works with you for the first week.',
      vi: 'Tính tiền, xếp hàng lên kệ và kiểm tra hạn sử dụng. Cần giao tiếp đơn giản được với khách. Tuần đầu có quản lý làm cùng.',
      ja: 'レジ、品出し、消費期限の確認をします。お客様と簡単な会話ができることが必要です。最初の1週間は店長が一緒に入ります。',
      zh: '负责收银、理货和检查保质期。需要能与顾客简单交流。第一周店长会一起上班。',
    },
  },
  nightClerk: {
    title: {
      ko: '편의점 야간 근무',
      en: 'Convenience store night clerk',
      vi: 'Ca đêm cửa hàng tiện lợi',
      ja: 'コンビニの夜勤スタッフ',
      zh: '便利店夜班店员',
    },
    description: {
      ko: '주택가의 조용한 매장입니다. 새벽에 들어오는 상품을 정리해 주세요. 시급에 야간 수당이 포함되어 있습니다.',
      en: 'A quiet store on a residential street. You will put away the early-morning delivery. The hourly pay includes the night allowance.',
      vi: 'Cửa hàng yên tĩnh trong khu dân cư. Bạn sẽ sắp xếp hàng về lúc rạng sáng. Lương giờ đã gồm phụ cấp ca đêm.',
      ja: '住宅街の静かな店舗です。早朝に届く商品の整理をお願いします。時給には深夜手当が含まれています。',
      zh: '位于住宅区的安静门店，需要整理凌晨送来的商品。时薪已含夜班补贴。',
    },
  },
  rider: {
    title: {
      ko: '근거리 도시락 배달',
      en: 'Local lunchbox delivery',
      vi: 'Giao cơm hộp quanh khu vực',
      ja: '近距離のお弁当配達',
      zh: '近距离便当配送',
    },
    description: {
      ko: '매장 전기자전거로 2km 이내 사무실에 배달합니다. 보험에 가입해 드려요. 배달 업무가 가능한 비자인지 먼저 확인해 주세요.',
      en: 'Deliver to offices within 2 km on our e-bike. Insurance is covered. Please check first that your visa allows delivery work.',
      vi: 'Giao đến các văn phòng trong vòng 2 km bằng xe đạp điện của quán. Có bảo hiểm. Hãy kiểm tra trước xem visa của bạn có được làm giao hàng không.',
      ja: 'お店の電動自転車で2km以内のオフィスに配達します。保険に加入します。配達の仕事ができるビザか、先にご確認ください。',
      zh: '骑店里的电动自行车配送到2公里内的办公室，提供保险。请先确认签证是否允许从事配送工作。',
    },
  },
  guesthouseStaff: {
    title: {
      ko: '게스트하우스 스태프',
      en: 'Guesthouse assistant',
      vi: 'Nhân viên nhà khách',
      ja: 'ゲストハウスのスタッフ',
      zh: '民宿店员',
    },
    description: {
      ko: '침구를 교체하고 공용 공간을 정리하며 체크인을 돕습니다. 손님 대부분이 외국인 여행자예요.',
      en: 'Change bedding, tidy the shared rooms and help with check-in. Most of our guests are travellers from abroad.',
      vi: 'Thay ga gối, dọn khu sinh hoạt chung và hỗ trợ nhận phòng. Phần lớn khách là du khách nước ngoài.',
      ja: '寝具の交換、共用スペースの整理、チェックインのお手伝いをします。お客様のほとんどは海外からの旅行者です。',
      zh: '更换床品、整理公共区域并协助办理入住。客人大多是外国游客。',
    },
  },
};
