export const LIFE_POSTS = {
  residenceCard: {
    title: {
      ko: '외국인등록증 신청 후기',
      en: 'How my residence card application went',
      vi: 'Kinh nghiệm làm thẻ cư trú của mình',
      ja: '外国人登録証を申請してきました',
      zh: '我的外国人登录证办理经历',
    },
    body: {
      ko: '예약이 금방 차니까 도착하자마자 방문 예약부터 하세요. 저는 여권, 사진, 재학증명서, 임대차 계약서를 가져갔고 5주 뒤에 받았어요. 궁금한 점은 1345에서 여러 언어로 알려 줍니다.',
      en: 'Book your visit as soon as you land, because slots go fast. I took my passport, a photo, proof of enrolment and my lease, and the card came five weeks later. The 1345 line answers questions in many languages.',
      vi: 'Vừa sang là đặt lịch hẹn ngay nhé vì hết chỗ rất nhanh. Mình mang hộ chiếu, ảnh thẻ, giấy xác nhận sinh viên và hợp đồng nhà, năm tuần sau thì có thẻ. Tổng đài 1345 giải đáp bằng nhiều thứ tiếng.',
      ja: '予約はすぐ埋まるので、着いたらまず訪問予約を。パスポート、写真、在学証明書、賃貸契約書を持って行き、5週間後に受け取りました。分からないことは1345が多言語で教えてくれます。',
      zh: '预约名额很快就满，落地后先预约。我带了护照、照片、在学证明和租房合同，五周后拿到了证。有问题可以打1345，提供多种语言服务。',
    },
  },
  rubbish: {
    title: {
      ko: '쓰레기 분리배출, 이것만 알면 돼요',
      en: 'Sorting your rubbish: the basics',
      vi: 'Phân loại rác: chỉ cần nhớ mấy điều này',
      ja: 'ごみの分別、これだけ覚えれば大丈夫',
      zh: '垃圾分类，记住这些就够了',
    },
    body: {
      ko: '종량제 봉투는 사는 동네 편의점에서 사세요. 음식물은 전용 봉투에 따로 버리고, 뼈와 달걀 껍데기는 일반 쓰레기예요. 배출 요일은 동네마다 다릅니다.',
      en: 'Buy the official bags at a convenience store in your own district. Food waste has its own bag, but bones and eggshells are general waste. Collection days differ by neighbourhood.',
      vi: 'Hãy mua túi rác quy định ở cửa hàng tiện lợi trong khu bạn sống. Rác thực phẩm có túi riêng, còn xương và vỏ trứng là rác thường. Ngày thu gom mỗi khu mỗi khác.',
      ja: '指定のごみ袋は住んでいる地域のコンビニで買いましょう。生ごみは専用の袋に入れ、骨や卵の殻は一般ごみです。収集日は地域によって違います。',
      zh: '请在所住区域的便利店购买指定垃圾袋。厨余垃圾要用专用袋，骨头和蛋壳属于一般垃圾。各小区的投放日不同。',
    },
  },
  bankAccount: {
    title: {
      ko: '은행 계좌 만들 때 이름 표기 조심하세요',
      en: 'Watch how the bank spells your name',
      vi: 'Mở tài khoản ngân hàng nhớ kiểm tra cách ghi tên',
      ja: '口座を作るときは名前の表記に注意',
      zh: '开银行账户时要注意姓名写法',
    },
    body: {
      ko: '은행과 통신사에 등록된 이름이 띄어쓰기 하나 달라서 본인 인증이 계속 실패했어요. 어디서든 외국인등록증과 똑같이 적어 달라고 하세요.',
      en: 'My phone identity check kept failing because the bank and the carrier differed by one space in my name. Ask everyone to enter it exactly as on your residence card.',
      vi: 'Mình xác thực danh tính mãi không được vì tên ở ngân hàng và nhà mạng lệch nhau một dấu cách. Ở đâu cũng hãy nhờ họ ghi đúng y như trên thẻ cư trú.',
      ja: '銀行と通信会社で名前のスペースが1つ違っただけで、本人認証に何度も失敗しました。どこでも外国人登録証と同じ表記にしてもらいましょう。',
      zh: '银行和运营商登记的姓名只差一个空格，我的实名认证就一直失败。无论在哪里，都请对方按外国人登录证原样填写。',
    },
  },
  groceries: {
    title: {
      ko: '서울에서 베트남 식재료 어디서 사세요?',
      en: 'Where do you buy Vietnamese groceries in Seoul?',
      vi: 'Ở Seoul mọi người mua đồ Việt ở đâu?',
      ja: 'ソウルでベトナム食材はどこで買えますか',
      zh: '在首尔去哪里买越南食材？',
    },
    body: {
      ko: '주말에 친구들에게 분짜를 만들어 주려고 해요. 신선한 허브와 맛있는 피시소스를 파는 곳을 찾고 있어요.',
      en: 'I want to make bun cha for friends this weekend, and I need fresh herbs and good fish sauce.',
      vi: 'Cuối tuần này mình muốn làm bún chả mời bạn bè, đang cần tìm rau thơm tươi và nước mắm ngon.',
      ja: '週末に友達にブンチャーを作りたくて、新鮮なハーブとおいしいヌクマムを探しています。',
      zh: '这个周末想给朋友做烤肉米线，正在找新鲜香草和好的鱼露。',
    },
  },
  transfers: {
    title: {
      ko: '버스에서 내릴 때도 카드를 찍으세요',
      en: 'Tap your card when you get off the bus too',
      vi: 'Xuống xe buýt cũng nhớ quẹt thẻ',
      ja: 'バスを降りるときもカードをタッチ',
      zh: '下公交车时也要刷卡',
    },
    body: {
      ko: '내릴 때 찍고 30분 안에 갈아타면 환승 할인이 돼요. 저는 이걸 몰라서 한 달 동안 요금을 두 번씩 냈어요.',
      en: 'Tap out and change within 30 minutes to get the transfer discount. I did not know, and paid twice for a whole month.',
      vi: 'Quẹt thẻ khi xuống rồi chuyển tuyến trong 30 phút sẽ được giảm giá. Mình không biết nên đã trả gấp đôi suốt một tháng.',
      ja: '降りるときにタッチして30分以内に乗り換えると割引になります。知らずに1か月間、二重に払っていました。',
      zh: '下车刷卡并在30分钟内换乘就有优惠。我之前不知道，整整一个月都付了两次车费。',
    },
  },
  unpaidWages: {
    title: {
      ko: '밀린 알바비 받은 이야기',
      en: 'How I got my unpaid wages',
      vi: 'Mình đã đòi được lương bị nợ như thế nào',
      ja: '未払いのバイト代を受け取れた話',
      zh: '我是怎么要回拖欠工资的',
    },
    body: {
      ko: '근로계약서와 근무 시간 기록을 꼭 보관하세요. 1350에 전화하니 진정 넣는 방법을 알려 줬고, 3주 뒤에 전액을 받았습니다.',
      en: 'Keep your contract and a record of your hours. I called 1350, they explained how to file a claim, and I was paid in full three weeks later.',
      vi: 'Nhớ giữ hợp đồng và ghi lại giờ làm. Mình gọi 1350, được hướng dẫn cách khiếu nại, ba tuần sau thì nhận đủ tiền.',
      ja: '労働契約書と勤務時間の記録は必ず残しましょう。1350に電話すると申し立ての方法を教えてくれて、3週間後に全額受け取れました。',
      zh: '一定要保留劳动合同和工时记录。我打了1350，对方告诉我如何申诉，三周后就拿到了全部工资。',
    },
  },
  languageExchange: {
    title: {
      ko: '토요일 언어 교환 모임에 오세요',
      en: 'Join our Saturday language exchange',
      vi: 'Mời tham gia buổi trao đổi ngôn ngữ thứ Bảy',
      ja: '土曜日の言語交換会に来ませんか',
      zh: '欢迎参加周六语言交换活动',
    },
    body: {
      ko: '매주 토요일 오후 2시에 연남동에서 만나요. 한 시간은 한국어, 한 시간은 다른 언어로 이야기합니다. 자기 음료값만 내면 돼요.',
      en: 'We meet in Yeonnam-dong every Saturday at 2 pm: one hour in Korean, one in other languages. You only pay for your own drink.',
      vi: 'Nhóm gặp nhau ở Yeonnam-dong lúc 2 giờ chiều thứ Bảy hằng tuần: một giờ tiếng Hàn, một giờ các tiếng khác. Bạn chỉ cần tự trả tiền nước.',
      ja: '毎週土曜日の午後2時に延南洞で集まります。1時間は韓国語、1時間はほかの言語で話します。費用は自分の飲み物代だけです。',
      zh: '每周六下午2点在延南洞见面，一小时说韩语，一小时说其他语言。只需支付自己的饮料费。',
    },
  },
  heating: {
    title: {
      ko: '보일러의 외출 버튼은 무슨 뜻인가요?',
      en: 'What does the 외출 button on my boiler do?',
      vi: 'Nút 외출 trên máy sưởi sàn dùng để làm gì?',
      ja: 'ボイラーの「외출」ボタンは何ですか',
      zh: '地暖面板上的“외출”按钮是什么意思？',
    },
    body: {
      ko: '첫 가스 요금을 보고 깜짝 놀랐어요. 수업에 갈 때 보일러를 끄는 게 나을까요, 이 버튼을 누르는 게 나을까요?',
      en: 'My first gas bill was a shock. When I go to class, should I turn the heating off or press this button?',
      vi: 'Hóa đơn gas đầu tiên làm mình choáng. Khi đi học thì nên tắt hẳn hay bấm nút này?',
      ja: '初めてのガス代に驚きました。授業に行くときは電源を切るのと、このボタンを押すのと、どちらがいいですか。',
      zh: '第一张燃气账单吓了我一跳。去上课时应该关掉地暖，还是按这个按钮？',
    },
  },
  healthCertificate: {
    title: {
      ko: '식당 알바용 보건증 만드는 법',
      en: 'Getting a health certificate for restaurant work',
      vi: 'Cách làm giấy khám sức khỏe để làm ở quán ăn',
      ja: '飲食店のバイトに必要な保健証の取り方',
      zh: '餐饮兼职的健康证怎么办',
    },
    body: {
      ko: '외국인등록증을 가지고 구 보건소에 가세요. 검사는 20분 걸렸고 결과는 일주일쯤 뒤에 나왔어요. 면접 전에 미리 받아 두면 좋아요.',
      en: 'Take your residence card to the district health centre. My check took 20 minutes and the result came in about a week. It helps to have it before the interview.',
      vi: 'Mang thẻ cư trú đến trung tâm y tế quận. Mình khám mất 20 phút, khoảng một tuần thì có kết quả. Nên làm trước khi đi phỏng vấn.',
      ja: '外国人登録証を持って区の保健所へ。検査は20分で、結果は1週間ほどで出ました。面接の前に取っておくと安心です。',
      zh: '带上外国人登录证去区保健所。检查用了20分钟，大约一周出结果。最好在面试前办好。',
    },
  },
  hiking: {
    title: {
      ko: '초보도 오르기 쉬운 아차산',
      en: 'Achasan is an easy first hike',
      vi: 'Núi Achasan rất dễ leo cho người mới',
      ja: '初心者でも登りやすい峨嵯山',
      zh: '峨嵯山很适合新手爬',
    },
    body: {
      ko: '5호선 역에서 전망대까지 40분이면 가요. 운동화로 충분하고, 한강 위로 지는 노을이 정말 예뻐요.',
      en: 'It is 40 minutes from the Line 5 station to the viewpoint. Trainers are fine, and the sunset over the Han River is beautiful.',
      vi: 'Từ ga tuyến số 5 lên đài quan sát chỉ mất 40 phút. Đi giày thể thao là đủ, hoàng hôn trên sông Hàn đẹp lắm.',
      ja: '5号線の駅から展望台まで40分です。スニーカーで十分で、漢江に沈む夕日がとてもきれいです。',
      zh: '从5号线地铁站到观景台只要40分钟。穿运动鞋就行，汉江上的日落特别美。',
    },
  },
};
